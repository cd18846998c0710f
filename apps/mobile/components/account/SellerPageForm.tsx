import { zodResolver } from '@hookform/resolvers/zod';
import { accountChanges, type Account } from '@horse-marketplace/domain/schemas/accounts';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormSelect } from '@/components/forms/FormSelect';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { FormFooter } from '@/components/ui/FormFooter';
import { FormScroll } from '@/components/ui/FormScroll';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { useGoBack } from '@/hooks/useGo';
import { useKeptTyping } from '@/hooks/useKeptTyping';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';
import { useServices } from '@/hooks/useServices';
import { showServerError } from '@/services/api/showServerError';
import { showToast } from '@/services/toasts';
import { COUNTY_CHOICES } from '@/utils/choiceGroups';
import { AvatarPicker } from './AvatarPicker';

export function SellerPageForm({ account }: { account: Account }) {
  const { api, session } = useServices();
  const offline = useOffline();
  const goBack = useGoBack();
  const { displayName, about, county, youtubeUrl } = account;
  const form = useForm({
    resolver: zodResolver(accountChanges),
    mode: 'onTouched',
    values: { displayName, about, county, youtubeUrl: youtubeUrl ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  useKeptTyping(form);
  const { control, formState } = form;
  const leave = useLeaveGuard(formState.isDirty);

  const save = form.handleSubmit(async (changes) => {
    try {
      session.setAccount(await api.patch<Account>('/me', changes));
      showToast('Seller page saved');
      leave(goBack);
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <>
      <FormScroll>
        <Panel>
          <AvatarPicker account={account} />
          <FormTextField control={control} name="displayName" label="Display name" autoCapitalize="words" />
          <FormTextField
            control={control}
            name="about"
            label="About"
            hint="You or your yard, in a few lines."
            multiline
          />
          <FormSelect control={control} name="county" label="County" choices={COUNTY_CHOICES} clearable />
          <FormTextField
            control={control}
            name="youtubeUrl"
            label="YouTube link"
            placeholder="https://youtube.com/@yourchannel"
            keyboardType="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Panel>
      </FormScroll>
      <FormFooter>
        {formState.errors.root?.message && (
          <Notice tone="error" message={formState.errors.root.message} style={styles.across} />
        )}
        <Button label="Save" busy={formState.isSubmitting} disabled={offline} style={styles.across} onPress={save} />
      </FormFooter>
    </>
  );
}

const styles = StyleSheet.create({ across: { width: '100%' } });
