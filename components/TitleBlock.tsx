import { StyleSheet, View } from 'react-native';
import type { ColorToken, FontWeight } from '@/styles';
import { AppText } from './AppText';

export interface TitleBlockProps {
  title: string;
  titleColor?: ColorToken;
  titleWeight?: FontWeight;
  subtitle?: string;
  subtitleColor?: ColorToken;
}

/** The text of a row or banner. It fills the remaining width and wraps. */
export function TitleBlock({
  title,
  titleColor,
  titleWeight = 'semibold',
  subtitle,
  subtitleColor = 'textSecondary',
}: TitleBlockProps) {
  return (
    <View style={styles.block}>
      <AppText weight={titleWeight} color={titleColor}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="subhead" color={subtitleColor}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
