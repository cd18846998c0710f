import type { Account } from '@horse-marketplace/domain/schemas/accounts';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/metrics';
import { useAccountWrite } from '@/hooks/useAccountWrite';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toasts';
import { faultOf, type PickedFile } from '@/services/uploads/pickedFile';
import { pickFiles } from '@/services/uploads/pickFiles';
import { prepareFile, uploadFile } from '@/services/uploads/uploadFile';

export function AvatarPicker({ account: { displayName, avatarUrl } }: { account: Account }) {
  const services = useServices();
  const remove = useAccountWrite(() => services.api.delete<Account>('/me/avatar'));
  const upload = useAccountWrite(async (file: PickedFile) =>
    uploadFile<Account>(services, '/me/avatar', { method: 'PUT', fields: {}, file: await prepareFile(file) }),
  );

  function take([file]: PickedFile[]) {
    const fault = file && faultOf(file);
    if (fault) showToast(fault, { tone: 'error' });
    else if (file) upload.mutate(file);
  }

  const choose = () =>
    pickFiles({ kind: 'photo', most: 1 }).then(take, () =>
      showToast("That file couldn't be opened", { tone: 'error' }),
    );

  return (
    <View style={styles.row}>
      <Avatar name={displayName} uri={avatarUrl} size={space.vast} />
      <Button
        small
        variant="outline"
        label={avatarUrl ? 'Change photo' : 'Add a photo'}
        busy={upload.isPending}
        onPress={choose}
      />
      {!!avatarUrl && (
        <Button
          variant="text"
          label="Remove"
          aria-label="Remove photo"
          busy={remove.isPending}
          onPress={() => remove.mutate()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
});
