import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../styles/tokens';
import Icon from '../ui/Icon';
import Typography from '../ui/Typography';

/** A null `tableNumber` is the bye. */
export default function TableBadge({ tableNumber }) {
  return (
    <View style={styles.badge}>
      {tableNumber === null ? (
        <Icon name="coffee" color={colors.secondary} />
      ) : (
        <>
          <Typography variant="tab" color={colors.secondary}>
            Table
          </Typography>
          <Typography variant="heading">{tableNumber}</Typography>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: sizes.touchTarget, alignItems: 'center' },
});
