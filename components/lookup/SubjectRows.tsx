import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { SPACE } from '@/constants/metrics';
import { useOpenSubject } from '@/hooks/useOpenSubject';
import type { Follow } from '@/lib/follows';

interface Props {
  title: string;
  rows: (Follow & { detail?: string; mark?: ReactNode })[];
}

/** People, clubs or posters under a heading, each leading to its page. */
export function SubjectRows({ title, rows }: Props): ReactElement | null {
  const open = useOpenSubject();
  if (rows.length === 0) return null;
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionHeading title={title} />
      <Card flush>
        {rows.map((row, index) => (
          <ListRow
            key={row.kind + row.id}
            label={row.name}
            detail={row.detail}
            leading={row.mark}
            divided={index > 0}
            onPress={() => open(row)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
