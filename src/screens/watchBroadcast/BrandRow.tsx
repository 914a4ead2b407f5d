import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/colors';
import { CONTROL_RADIUS } from '../../theme/layout';
import type { BroadcastGuide } from './broadcastGuides';

export function BrandRow({ brand, models, steps }: BroadcastGuide): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <RowContent
          title={brand}
          subtitle={models}
          trailing={<Chevron color={colors.textSecondary} size={22} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={[styles.steps, { backgroundColor: colors.accentSurface }]}>
          {steps.map((step, stepIndex) => (
            <View key={step} accessible style={styles.step}>
              <Text variant="numberSmall" color="accent" style={styles.stepNumber}>
                {stepIndex + 1}
              </Text>
              <Text>{step}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 10, borderRadius: CONTROL_RADIUS, padding: 14, marginBottom: 16 },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  stepNumber: { flexShrink: 0 },
});
