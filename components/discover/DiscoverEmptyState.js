import { useNavigation } from '@react-navigation/native';
import { MAX_RADIUS_KM } from '@tablemoot/schemas/map';
import EmptyState from '../ui/EmptyState';

const RADIUS_STEPS_KM = [25, 50, 100, MAX_RADIUS_KM];

export default function DiscoverEmptyState({ searchText, radiusKm, onRadiusChange }) {
  const navigation = useNavigation();
  const createAction = { label: 'Create a group', onPress: () => navigation.navigate('CreateGroup') };

  if (searchText) {
    return (
      <EmptyState
        icon="magnify"
        title={`No match for “${searchText}”`}
        message="Try another name, handle or game."
        secondaryAction={createAction}
      />
    );
  }

  const widerRadiusKm = RADIUS_STEPS_KM.find((stepKm) => stepKm > radiusKm);
  const widenAction = widerRadiusKm && {
    label: `Widen to ${widerRadiusKm} km`,
    onPress: () => onRadiusChange(widerRadiusKm),
  };
  return (
    <EmptyState
      icon="compass"
      title="No one nearby yet — widen the radius or create a group."
      action={widenAction ?? createAction}
      secondaryAction={widenAction && createAction}
    />
  );
}
