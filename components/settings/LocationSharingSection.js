import { LOCATION_SHARING_OPTIONS } from '../../constants/locationSharing';
import useUpdateSettings from '../../hooks/settings/useUpdateSettings';
import { colors } from '../../styles/tokens';
import FormSection from '../form/FormSection';
import RadioGroup from '../form/RadioGroup';
import Typography from '../ui/Typography';

const CONSEQUENCES = {
  off: 'Your last position is erased. Players can still find you by name or game.',
  approximate: 'Your position is rounded before it’s stored, and updates only while the app is open.',
  exact: 'Any player can see the very spot, even your home. After 24 hours it’s rounded to about 1 km.',
};

/** The selection moves only once the server has stored it. */
export default function LocationSharingSection({ value }) {
  const updateSettings = useUpdateSettings();
  return (
    <FormSection title="Location sharing">
      <RadioGroup
        label="Location sharing"
        options={LOCATION_SHARING_OPTIONS}
        value={value}
        onChange={(locationSharing) => updateSettings.mutate({ locationSharing })}
      />
      <Typography role="status" variant="caption" color={value === 'exact' ? colors.notice : colors.secondary}>
        {updateSettings.isPending ? 'Saving…' : CONSEQUENCES[value]}
      </Typography>
    </FormSection>
  );
}
