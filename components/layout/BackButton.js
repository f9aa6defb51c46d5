import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import IconButton from '../ui/IconButton';

export default function BackButton({ variant }) {
  const navigation = useNavigation();
  if (!navigation.canGoBack()) {
    return <View />;
  }
  return <IconButton icon="arrow-left" label="Back" variant={variant} onPress={() => navigation.goBack()} />;
}
