import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';

interface Props {
  /** Such as "photo 2". */
  name: string;
  index: number;
  count: number;
  onMove: (toIndex: number) => void;
}

export function MoveButtons({ name, index, count, onMove }: Props) {
  const earlier = useRef<View>(null);
  const later = useRef<View>(null);
  const pressed = useRef(false);
  const first = index === 0;
  const last = index === count - 1;

  // At either end the pressed button is disabled, which would drop the keyboard's focus.
  useEffect(() => {
    if (pressed.current && (first || last)) (first ? later : earlier).current?.focus();
    pressed.current = false;
  }, [index, first, last]);

  function move(toIndex: number) {
    pressed.current = true;
    onMove(toIndex);
  }

  return (
    <View style={styles.row}>
      <DiscButton
        ref={earlier}
        icon="arrow-back"
        label={`Move ${name} earlier`}
        disabled={first}
        onPress={() => move(index - 1)}
      />
      <DiscButton
        ref={later}
        icon="arrow-forward"
        label={`Move ${name} later`}
        disabled={last}
        onPress={() => move(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'space-evenly' } });
