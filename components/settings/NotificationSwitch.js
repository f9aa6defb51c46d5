import useUpdateSettings from '../../hooks/settings/useUpdateSettings';
import SwitchRow from '../form/SwitchRow';

/** `category` is a key of `settings`, where a missing key means enabled. */
export default function NotificationSwitch({ category, settings, ...rowProps }) {
  const updateSettings = useUpdateSettings();
  const shownSettings = updateSettings.isPending ? updateSettings.variables.notificationSettings : settings;
  return (
    <SwitchRow
      value={shownSettings[category] !== false}
      onChange={(isEnabled) => updateSettings.mutate({ notificationSettings: { [category]: isEnabled } })}
      {...rowProps}
    />
  );
}
