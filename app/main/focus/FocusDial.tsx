import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/styles';
import { Countdown } from './Countdown';
import { PHASE_ICONS } from './phaseIcons';
import { PhaseRing } from './PhaseRing';
import type { PhaseProps } from './useRemainingTime';

const DIGIT_TO_DIAMETER_RATIO = 0.25;
const MIN_LARGE_DIAMETER = 220;
const MIN_INNER_CAPTION_DIAMETER = 168;
const MAX_INNER_FONT_SCALE = 1.2;

interface FocusDialProps extends PhaseProps {
  /** The ring's diameter. */
  size: number;
  /** Moves below the ring when the ring is small or the text is large. */
  caption?: string;
}

export function FocusDial({ session, phase, size, caption }: FocusDialProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isLarge = size >= MIN_LARGE_DIAMETER;
  const isCaptionInside =
    size >= MIN_INNER_CAPTION_DIAMETER && fontScale <= MAX_INNER_FONT_SCALE;
  const fontSize = Math.round(size * DIGIT_TO_DIAMETER_RATIO);
  const captionText = Boolean(caption) && (
    <AppText
      variant={isLarge ? 'subhead' : 'caption'}
      weight="regular"
      color="textSecondary"
      align="center"
      style={isCaptionInside && { maxWidth: size * 0.64 }}
    >
      {caption}
    </AppText>
  );

  return (
    <View style={styles.dial}>
      <PhaseRing
        session={session}
        phase={phase}
        size={size}
        strokeWidth={size >= MIN_INNER_CAPTION_DIAMETER ? 8 : 6}
        hasKnob
        hasTicks={isLarge}
      >
        <View style={styles.label}>
          <Icon
            name={PHASE_ICONS[phase.kind]}
            size={isLarge ? 16 : 14}
            color="phaseProgress"
          />
          <AppText
            variant={isLarge ? 'body' : 'subhead'}
            weight="semibold"
            color={phase.kind === 'work' ? 'phaseProgress' : 'text'}
            maxFontSizeMultiplier={MAX_INNER_FONT_SCALE}
          >
            {t(`focus.phase.${phase.kind}`)}
          </AppText>
        </View>
        <Countdown
          session={session}
          phase={phase}
          variant="timerLarge"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
        />
        {isCaptionInside && captionText}
      </PhaseRing>
      {!isCaptionInside && captionText}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
