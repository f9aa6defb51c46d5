import { useWatch } from 'react-hook-form';
import RadioGroup from '../form/RadioGroup';

const DETAILS_BY_KIND = {
  store: { icon: 'storefront', description: 'Your followers will be told' },
  group: { icon: 'account-group', description: 'Its members will be told' },
};

/** The form values for posting as `organiser`. A group has no default address before its first event. */
export function getOrganiserValues({ organiserKind, organiserId, address, lat, lng }) {
  return { organiserKind, organiserId, address: address ?? '', lat, lng };
}

/** Edits the form's `organiserKind` and `organiserId`. The place follows, unless the user has chosen another. */
export default function OrganiserField({ form, organisers }) {
  const selectedId = useWatch({ control: form.control, name: 'organiserId' });
  const getValuesById = (id) => getOrganiserValues(organisers.find(({ organiserId }) => organiserId === id));

  function selectOrganiser(id) {
    const { organiserKind, organiserId, ...place } = getValuesById(id);
    const address = form.getValues('address');
    const hasDefaultPlace = !address || organisers.some((organiser) => organiser.address === address);
    const values = { organiserKind, organiserId, ...(hasDefaultPlace && place) };
    Object.entries(values).forEach(([name, value]) => form.setValue(name, value));
  }

  const options = organisers.map(({ organiserKind, organiserId, name }) => ({
    value: organiserId,
    label: name,
    ...DETAILS_BY_KIND[organiserKind],
  }));
  return <RadioGroup label="Post as" options={options} value={selectedId} onChange={selectOrganiser} />;
}
