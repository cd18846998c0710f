import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';

export function Rule() {
  return <View style={useStyles().rule} />;
}

interface Props extends ViewProps {
  title?: string;
  /** Sets the children close together with a rule between each, for list rows. */
  rows?: boolean;
}

export function Panel({ title, rows, style, children, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, rows && styles.rows, style]} {...rest}>
      {!!title && (
        <Text variant="subheading" heading={2} style={rows && styles.rowsTitle}>
          {title}
        </Text>
      )}
      {rows
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Rule />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: { gap: space.lg, padding: space.lg, borderRadius: radius.panel, backgroundColor: colours.card },
  rows: { gap: 0, paddingVertical: space.xs },
  rowsTitle: { paddingTop: space.md, paddingBottom: space.xs },
  rule: { height: 1, backgroundColor: colours.rule },
}));
