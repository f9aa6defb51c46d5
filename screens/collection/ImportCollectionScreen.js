import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import ImportProgress from '../../components/collection/ImportProgress';
import ImportSummary from '../../components/collection/ImportSummary';
import FormSection from '../../components/form/FormSection';
import SwitchRow from '../../components/form/SwitchRow';
import Footer from '../../components/layout/Footer';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import ListRow from '../../components/ui/ListRow';
import Typography from '../../components/ui/Typography';
import { useDevice } from '../../context/DeviceContext';
import useImportCollection from '../../hooks/collection/useImportCollection';
import { colors } from '../../styles/tokens';

const EXPORT_STEPS = [
  { icon: 'web', title: '1. Open your collection', subtitle: 'On boardgamegeek.com, signed in' },
  { icon: 'download', title: '2. Download the CSV file', subtitle: 'Use the export link above your games' },
  { icon: 'file-table', title: '3. Choose that file here', subtitle: 'Games you already have are skipped' },
];

export default function ImportCollectionScreen({ navigation }) {
  const { documents } = useDevice();
  const [includeExpansions, setIncludeExpansions] = useState(false);
  const { mutation, uploadFraction } = useImportCollection();
  const pickFile = useMutation({
    mutationFn: () => documents.pickCsvFile(),
    onSuccess: (file) => file && mutation.mutate({ file, includeExpansions }),
    meta: { skipsInvalidation: true },
  });
  const fileName = mutation.variables?.file.name;

  if (mutation.isSuccess) {
    return (
      <Screen title="Import finished">
        <ScrollContent>
          <ImportSummary summary={mutation.data} fileName={fileName} />
        </ScrollContent>
        <Footer>
          <Button label="See your collection" onPress={() => navigation.popTo('Collection')} />
        </Footer>
      </Screen>
    );
  }

  return (
    <Screen title="Import games" offlineMessage="You're offline. Importing needs a connection.">
      <ScrollContent>
        <FormSection title="From BoardGameGeek">
          {EXPORT_STEPS.map((step) => (
            <ListRow key={step.icon} {...step} />
          ))}
        </FormSection>
        <FormSection title="What to add">
          <SwitchRow
            label="Include expansions"
            description="Each one is added as its own game"
            value={includeExpansions}
            onChange={setIncludeExpansions}
          />
        </FormSection>
        <Typography variant="caption" color={colors.muted}>
          Only games marked as owned are added. Your prices, ratings and comments are never stored.
        </Typography>
      </ScrollContent>
      <Footer>
        {mutation.isError && <Banner icon="alert-circle" color={colors.danger} message={mutation.error.message} />}
        {mutation.isPending ? (
          <ImportProgress fileName={fileName} uploadFraction={uploadFraction} />
        ) : (
          <Button
            label="Choose CSV file"
            icon="file-upload"
            variant="commit"
            isBusy={pickFile.isPending}
            onPress={() => pickFile.mutate()}
          />
        )}
      </Footer>
    </Screen>
  );
}
