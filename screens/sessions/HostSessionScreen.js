import NewSessionForm from '../../components/sessions/NewSessionForm';
import { getNewValues } from '../../components/sessions/sessionFormValues';
import useNow from '../../hooks/useNow';

/** The optional params `storeId`, `groupId`, `gameName` and `gameType` prefill the form. */
export default function HostSessionScreen({ route }) {
  const now = useNow();
  return <NewSessionForm defaultValues={getNewValues(route.params ?? {}, now)} />;
}
