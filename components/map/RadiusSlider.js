import Slider from '@react-native-community/slider';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@tablemoot/schemas/map';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../styles/tokens';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

/** The scale is the square root of the radius, which gives short distances more of the track. */
export default function RadiusSlider({ value, onChange }) {
  return (
    <Column>
      <Row style={styles.header}>
        <Typography variant="captionStrong" color={colors.secondary}>
          Distance
        </Typography>
        <Typography variant="bodyStrong">Within {value} km</Typography>
      </Row>
      <Slider
        aria-label="Distance"
        aria-valuenow={value}
        aria-valuemin={MIN_RADIUS_KM}
        aria-valuemax={MAX_RADIUS_KM}
        aria-valuetext={`${value} km`}
        minimumValue={Math.sqrt(MIN_RADIUS_KM)}
        maximumValue={Math.sqrt(MAX_RADIUS_KM)}
        value={Math.sqrt(value)}
        onValueChange={(position) => onChange(Math.round(position ** 2))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  slider: { height: sizes.touchTarget },
});
