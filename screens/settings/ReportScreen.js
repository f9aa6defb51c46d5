import { zodResolver } from '@hookform/resolvers/zod';
import { createTextSchema } from '@tablemoot/schemas/common';
import { MAX_REPORT_REASON_LENGTH } from '@tablemoot/schemas/reports';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import FormField from '../../components/form/FormField';
import FormSection from '../../components/form/FormSection';
import RadioGroup from '../../components/form/RadioGroup';
import SwitchRow from '../../components/form/SwitchRow';
import TextField from '../../components/form/TextField';
import FormScreen from '../../components/layout/FormScreen';
import Banner from '../../components/ui/Banner';
import Card from '../../components/ui/Card';
import useSendReport from '../../hooks/safety/useSendReport';
import useFormSubmission from '../../hooks/useFormSubmission';
import { colors } from '../../styles/tokens';

const OTHER_CATEGORY = 'Something else';

// The rest of the reason's length is for the category.
const MAX_DETAILS_LENGTH = MAX_REPORT_REASON_LENGTH - 100;

const CATEGORY_OPTIONS = [
  { label: 'Harassment or hate', icon: 'account-alert' },
  { label: 'Unsafe or threatening', icon: 'shield-alert' },
  { label: 'Spam, scam or fake', icon: 'email-alert' },
  { label: 'Offensive content', icon: 'eye-off' },
  { label: OTHER_CATEGORY, icon: 'dots-horizontal' },
].map((option) => ({ ...option, value: option.label }));

const LABELS_BY_TARGET_KIND = {
  user: { title: 'Report player', block: 'Also block this player' },
  session: { title: 'Report session', block: 'Also block the host' },
  group: { title: 'Report group', block: 'Also block the organiser' },
  message: { title: 'Report message', block: 'Also block the sender' },
  store: { title: 'Report store', block: 'Also block this store' },
  event: { title: 'Report event', block: 'Also block the organiser' },
};

const reportFormSchema = z
  .object({
    category: z.string('Choose what’s wrong'),
    details: createTextSchema({ max: MAX_DETAILS_LENGTH }),
    shouldBlock: z.boolean(),
  })
  .refine(({ category, details }) => category !== OTHER_CATEGORY || details, {
    path: ['details'],
    error: 'Tell us what happened',
  });

export default function ReportScreen({ navigation, route }) {
  const labels = LABELS_BY_TARGET_KIND[route.params.targetKind];
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { category: null, details: '', shouldBlock: false },
  });
  const sendReport = useSendReport(route.params);
  // After a block, the screen that showed the content may no longer be available.
  const leaveScreen = () => (sendReport.variables.shouldBlock ? navigation.popToTop() : navigation.goBack());
  const submitForm = useFormSubmission({ form, mutation: sendReport, onSaved: leaveScreen });

  return (
    <FormScreen
      title={labels.title}
      submitLabel="Send report"
      onSubmit={submitForm}
      isSubmitting={sendReport.isPending}
    >
      <Banner
        icon="incognito"
        color={colors.heading}
        message="Your report is anonymous. If anyone is in danger, call the emergency services first."
      />
      <FormSection title="What’s wrong?">
        <FormField
          form={form}
          name="category"
          input={RadioGroup}
          label="Reason"
          isLabelHidden
          options={CATEGORY_OPTIONS}
        />
        <FormField
          form={form}
          name="details"
          input={TextField}
          label="Details"
          placeholder="Anything that helps a moderator"
          maxLength={MAX_DETAILS_LENGTH}
          multiline
        />
      </FormSection>
      <Card>
        <FormField
          form={form}
          name="shouldBlock"
          input={SwitchRow}
          label={labels.block}
          isLabelHidden
          description="You won’t see or message each other"
          icon="account-cancel"
          iconColor={colors.danger}
        />
      </Card>
    </FormScreen>
  );
}
