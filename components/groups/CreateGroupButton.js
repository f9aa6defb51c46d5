import { useNavigation } from '@react-navigation/native';
import IconButton from '../ui/IconButton';

export default function CreateGroupButton({ variant }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      label="New group or club"
      variant={variant}
      onPress={() => navigation.navigate('CreateGroup')}
    />
  );
}
