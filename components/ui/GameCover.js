import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { COVER_ART } from '../../constants/coverArt';
import { colors, gameTypeColors, withOpacity } from '../../styles/tokens';
import { pickBySeed } from '../../utils/pickBySeed';
import Icon from './Icon';

const PATTERN_COLOR = withOpacity(colors.text, 0.09);

function CoverPattern({ pattern, scale }) {
  const patternId = useId();
  const paint = pattern.isFilled ? { fill: PATTERN_COLOR } : { fill: 'none', stroke: PATTERN_COLOR, strokeWidth: 1.5 };
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={pattern.width * scale}
          height={pattern.height * scale}
          patternUnits="userSpaceOnUse"
        >
          <Path d={pattern.path} transform={`scale(${scale})`} {...paint} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

/**
 * Drawn box art: `name` seeds the gradient, pattern and glyph within the family of `gameType`.
 * With `size` it is a square tile; without, a banner that fills its parent. `icon` replaces the glyph.
 */
function GameCover({ name, gameType, size, icon, style }) {
  const { accent, gradients } = gameTypeColors[gameType];
  const { patterns, glyphs } = COVER_ART[gameType];
  const frame = size ? { width: size, height: size, borderRadius: size * 0.2 } : StyleSheet.absoluteFill;

  return (
    <View aria-hidden style={[styles.cover, frame, style]}>
      <LinearGradient
        colors={pickBySeed(gradients, name)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <CoverPattern pattern={pickBySeed(patterns, name.slice(1))} scale={size ? size / 100 : 1.5} />
      <Icon
        name={icon ?? pickBySeed(glyphs, name)}
        size={size ? size * 0.52 : 104}
        color={accent}
        style={!size && styles.bannerGlyph}
      />
    </View>
  );
}

export default memo(GameCover);

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  bannerGlyph: { position: 'absolute', right: 24, top: '26%', opacity: 0.8, transform: [{ rotate: '12deg' }] },
});
