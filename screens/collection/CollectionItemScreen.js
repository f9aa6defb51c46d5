import { zodResolver } from '@hookform/resolvers/zod';
import { collectionItemSchema, MAX_NOTE_LENGTH, MAX_PLAYER_COUNT } from '@tablemoot/schemas/collection';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import FormField from '../../components/form/FormField';
import FormSection from '../../components/form/FormSection';
import TextField from '../../components/form/TextField';
import GameField from '../../components/games/GameField';
import FormScreen from '../../components/layout/FormScreen';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import useEditCollectionItem from '../../hooks/collection/useEditCollectionItem';
import useOwnCollection from '../../hooks/collection/useOwnCollection';
import useFormSubmission from '../../hooks/useFormSubmission';
import { requestConfirmation } from '../../state/dialogStore';
import { showToast } from '../../state/toastStore';
import { getNameKey } from '../../utils/collectionItems';

const NEW_ITEM = { name: '', gameType: 'board', note: null, minPlayers: null, maxPlayers: null };

/** Checks for a duplicate name on the device, so that an edit queued offline is not refused later. */
function createItemSchema(items, itemId) {
  function isNameUnique({ name }) {
    const nameKey = getNameKey(name);
    return !items.some((item) => item.id !== itemId && getNameKey(item.name) === nameKey);
  }
  return collectionItemSchema.refine(isNameUnique, {
    path: ['name'],
    error: 'That game is already in your collection',
  });
}

function PlayerCountInput({ value, onChange, ...fieldProps }) {
  return (
    <TextField
      value={value?.toString()}
      onChange={(text) => onChange(Number(text.replace(/\D/g, '')) || null)}
      inputMode="numeric"
      maxLength={String(MAX_PLAYER_COUNT).length}
      placeholder="Any"
      {...fieldProps}
    />
  );
}

/** Edits the item `route.params.itemId`, or adds one without it. */
export default function CollectionItemScreen({ navigation, route }) {
  const items = useOwnCollection().data?.items ?? [];
  const [savedItem] = useState(() => items.find(({ id }) => id === route.params?.itemId));
  const [itemId] = useState(() => savedItem?.id ?? randomUUID());
  const mutation = useEditCollectionItem(itemId);
  const form = useForm({
    resolver: zodResolver(createItemSchema(items, itemId)),
    defaultValues: savedItem ?? NEW_ITEM,
  });
  const submitForm = useFormSubmission({ form, mutation, onSaved: closeScreen });

  function closeScreen() {
    if (!savedItem) {
      showToast(`${mutation.variables.name} is on your shelf`);
    }
    navigation.goBack();
  }

  function fillPlayerCounts({ minPlayers, maxPlayers }) {
    form.setValue('minPlayers', minPlayers);
    form.setValue('maxPlayers', maxPlayers);
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${savedItem.name}?`,
      message: 'It leaves your collection. Your results and stats stay.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(null);
    }
  }

  const hostButton = savedItem && (
    <IconButton
      icon="calendar-plus"
      label={`Host ${savedItem.name}`}
      onPress={() => navigation.push('HostSession', { gameName: savedItem.name, gameType: savedItem.gameType })}
    />
  );

  return (
    <FormScreen
      title={savedItem ? 'Edit game' : 'Add a game'}
      actions={hostButton}
      submitLabel={savedItem ? 'Save changes' : 'Add to collection'}
      onSubmit={submitForm}
      isSubmitting={mutation.isPending}
    >
      <FormSection title="What">
        <GameField form={form} name="name" placeholder="Name of the game" hidesOwnedGames onSelect={fillPlayerCounts} />
      </FormSection>
      <FormSection title="Optional details">
        <Row gap="md" style={styles.playerCounts}>
          <Column isFlexible>
            <FormField form={form} name="minPlayers" input={PlayerCountInput} label="Fewest players" />
          </Column>
          <Column isFlexible>
            <FormField form={form} name="maxPlayers" input={PlayerCountInput} label="Most players" />
          </Column>
        </Row>
        <FormField
          form={form}
          name="note"
          input={TextField}
          label="Note"
          placeholder="Expansions, edition, who borrowed it…"
          hint="Only you can see this."
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </FormSection>
      {savedItem && <Button variant="danger" icon="trash-can-outline" label="Delete game" onPress={confirmDeletion} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  playerCounts: { alignItems: 'flex-start' },
});
