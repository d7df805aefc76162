import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Field } from './Field';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  /** A map above the rows, without a divider. */
  picture?: ReactNode;
  /** `ListRow` and `SwitchRow` elements. */
  children: ReactNode;
}

export function ListGroup({ title, footnote, picture, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Field label={title} hint={footnote}>
      <Card style={styles.card}>
        {picture}
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
