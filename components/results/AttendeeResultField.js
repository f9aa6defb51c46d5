import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../styles/tokens';
import FormField from '../form/FormField';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import { formatAttendeeName, RESULT_TAGS } from './resultLabels';
import ResultPicker from './ResultPicker';

const ATTENDED_TAG = { label: 'Attended', color: colors.success };

/** Edits `attended` and `result` of the form's `results[index]`. */
export default function AttendeeResultField({ form, index, user, isViewer }) {
  const { field: attended } = useController({ control: form.control, name: `results.${index}.attended` });
  const resultName = `results.${index}.result`;

  function toggleAttendance() {
    form.setValue(resultName, null, { shouldDirty: true });
    form.clearErrors(resultName);
    attended.onChange(!attended.value);
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar user={user} size={36} />
        <Typography variant="subheading" numberOfLines={2} style={styles.name}>
          {formatAttendeeName(user, isViewer)}
        </Typography>
        <Touchable
          role="switch"
          aria-label={`${user.displayName} attended`}
          aria-checked={attended.value}
          onPress={toggleAttendance}
          style={styles.attendance}
        >
          <Tag {...(attended.value ? ATTENDED_TAG : RESULT_TAGS.noShow)} />
        </Touchable>
      </Row>
      {attended.value && (
        <FormField
          form={form}
          name={resultName}
          input={ResultPicker}
          label={`Result for ${user.displayName}`}
          isLabelHidden
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.md - 2, gap: spacing.xs },
  name: { flex: 1 },
  attendance: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
