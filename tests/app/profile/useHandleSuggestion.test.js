import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import useHandleSuggestion from '../../../hooks/profile/useHandleSuggestion';

function renderForm() {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { displayName: '', handle: '' } });
    useHandleSuggestion(form);
    return form;
  });
  return result.current;
}

test.each([
  ['Zoë O’Neill', 'zoe_oneill'],
  ['山田 太郎', ''],
  ['Maximiliana Featherstone', 'maximiliana_feathers'],
])('derives the handle of "%s"', async (displayName, expectedHandle) => {
  const form = renderForm();

  await act(async () => form.setValue('displayName', displayName));

  expect(form.getValues('handle')).toBe(expectedHandle);
});

test('keeps a handle that the user entered', async () => {
  const form = renderForm();
  await act(async () => form.setValue('handle', 'meeple'));

  await act(async () => form.setValue('displayName', 'Nia'));

  expect(form.getValues('handle')).toBe('meeple');
});
