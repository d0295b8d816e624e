import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../assets/BrandMark';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { Column, Row } from '../Stack';
import { ImageCaption, ImageText } from './ImageText';

const AWNING_STRIPE_COUNT = 15;

function Awning() {
  return (
    <Row gap={null}>
      {range(AWNING_STRIPE_COUNT).map(index => (
        <View
          key={index}
          style={[styles.stripe, index % 2 === 1 && styles.lightStripe]}
        />
      ))}
    </Row>
  );
}

export function renderImageRow({ label, value }, index) {
  return (
    <Row key={index} isSpread>
      <ImageText color="textSecondary">{label}</ImageText>
      <ImageText weight="medium" isFixedWidth>
        {value}
      </ImageText>
    </Row>
  );
}

/** The recipient's `name` above the leading amount. It goes first, where a chat's thumbnail shows it. */
export function ImageHeadline({
  name,
  caption,
  tone,
  label,
  amount,
  amountInCapitals,
}) {
  return (
    <>
      <Column gap="xxs">
        <ImageText variant="heading" color="primary" align="center">
          {name}
        </ImageText>
        <ImageCaption align="center">{caption}</ImageCaption>
      </Column>
      <Column
        style={[styles.closing, { backgroundColor: tones[tone].background }]}
      >
        <ImageText variant="label" color={tone}>
          {label}
        </ImageText>
        <ImageText
          variant="figure"
          color={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </ImageText>
        {amountInCapitals && (
          <ImageCaption color={tone} align="center">
            {amountInCapitals}
          </ImageCaption>
        )}
      </Column>
    </>
  );
}

/** The letterhead of a shared image. `ref` is the view to capture. */
export function ImageFrame({
  ref,
  title,
  issuerName,
  issuerLocation,
  footnote,
  children,
}) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Row gap="md" style={styles.header}>
        <Column gap="xxs" isFlexible>
          <ImageText variant="title" color="textInverse">
            {issuerName}
          </ImageText>
          <ImageCaption color="controlBorder">{issuerLocation}</ImageCaption>
        </Column>
        <ImageText variant="title" color="accent">
          {title}
        </ImageText>
      </Row>
      <View style={styles.paper}>
        <Awning />
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      </View>
      <Row style={styles.footer}>
        <BrandMark size={sizes.iconLarge} />
        <ImageCaption color="controlBorder">{footnote}</ImageCaption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.md, backgroundColor: colors.primary },
  header: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    alignItems: 'flex-start',
  },
  paper: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  stripe: {
    flex: 1,
    height: spacing.lg + spacing.xxs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.secondary,
  },
  lightStripe: { backgroundColor: colors.chartMuted },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  closing: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
  },
  footer: { justifyContent: 'center', paddingVertical: spacing.md },
});
