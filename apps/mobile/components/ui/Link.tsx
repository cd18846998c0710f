import { useLinkProps } from '@react-navigation/native';
import type { Destination } from '@/types/navigation';
import { actionFor } from '@/utils/destinations';
import { Touchable, type TouchableProps } from './Touchable';

/** Opens a screen. On the web it is a real anchor, so it can be copied or opened in a new tab. */
export function Link({ to, onPress, ...rest }: TouchableProps & { to: Destination }) {
  const link = useLinkProps({ action: actionFor(to) });
  return (
    <Touchable
      {...link}
      {...rest}
      onPress={(event) => {
        onPress?.(event);
        link.onPress(event);
      }}
    />
  );
}

export type ControlProps = TouchableProps & { to?: Destination };

/** A link when it has somewhere to go, and a button otherwise. */
export const Control = ({ to, ...rest }: ControlProps) =>
  to && !rest.disabled ? <Link to={to} {...rest} /> : <Touchable {...rest} />;
