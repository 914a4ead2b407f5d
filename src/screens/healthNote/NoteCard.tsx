import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/colors';

interface NoteCardProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
}

export function NoteCard({ icon, tone, title, children }: NoteCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} size={40} />
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
