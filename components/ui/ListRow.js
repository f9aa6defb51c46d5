import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/**
 * An icon tile (or `leading`), a title and a subtitle. A pressable row ends in a chevron unless `trailing` is given.
 * `actions` holds separate controls, placed outside the row's own touch area.
 */
export default function ListRow({
  icon,
  iconColor,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  actions,
  ...touchableProps
}) {
  const isPressable = Boolean(touchableProps.onPress);
  const Container = isPressable ? Touchable : View;
  const hasChevron = isPressable && trailing === undefined && !actions;

  return (
    <Row>
      <Container style={styles.content} {...touchableProps}>
        {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
        <Column isFlexible>
          <Typography variant="bodyStrong" color={titleColor}>
            {title}
          </Typography>
          {Boolean(subtitle) && (
            <Typography variant="caption" color={colors.muted}>
              {subtitle}
            </Typography>
          )}
        </Column>
        {hasChevron ? <Icon name="chevron-right" color={colors.muted} /> : trailing}
      </Container>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 48 },
});
