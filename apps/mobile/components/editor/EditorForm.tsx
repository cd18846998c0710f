import { PHOTO_NEEDED } from '@horse-marketplace/domain/listingRules';
import type { OwnListing } from '@horse-marketplace/domain/schemas/listings';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { FormFooter } from '@/components/ui/FormFooter';
import { FormScroll } from '@/components/ui/FormScroll';
import { Notice } from '@/components/ui/Notice';
import { useListingEditor } from '@/hooks/useListingEditor';
import { useOffline } from '@/hooks/useOffline';
import { HorsePanels } from './HorsePanels';
import { MediaPanel } from './MediaPanel';
import { OfferPanel } from './OfferPanel';

const HELD_UP = { sending: 'Waiting for the uploads to finish.', failed: 'Retry or remove the upload that failed.' };

interface Props {
  id: string;
  listing?: OwnListing;
  onCreated?: () => void;
}

export function EditorForm({ id, listing, onCreated }: Props) {
  const { form, tray, published, unsent, attempted, busy, submit } = useListingEditor(id, listing, onCreated);
  const offline = useOffline();
  const hasPhoto = useStore(tray.store, ({ items }) => items.some(({ kind }) => kind === 'photo'));
  const { root, ...fieldErrors } = form.formState.errors;
  const general = hasPhoto && root?.message === PHOTO_NEEDED ? undefined : root?.message;
  const problem = general ?? (attempted && Object.keys(fieldErrors).length > 0 && 'Check the fields marked in red.');
  const holdUp = offline ? 'Saving and publishing need a connection.' : unsent && HELD_UP[unsent];

  return (
    <>
      <FormScroll>
        <MediaPanel tray={tray} />
        <OfferPanel form={form} />
        <BelowFold>
          <HorsePanels form={form} />
        </BelowFold>
      </FormScroll>
      <FormFooter>
        {holdUp ? (
          <Notice message={holdUp} style={styles.notice} />
        ) : (
          problem && <Notice tone="error" message={problem} style={styles.notice} />
        )}
        <Button
          label={published ? 'Save changes' : 'Save draft'}
          variant={published ? 'primary' : 'outline'}
          busy={busy === 'save'}
          disabled={offline || busy === 'publish'}
          style={styles.action}
          onPress={() => submit('save')}
        />
        {!published && (
          <Button
            label="Publish"
            busy={busy === 'publish'}
            disabled={!!holdUp || busy === 'save'}
            style={styles.action}
            onPress={() => submit('publish')}
          />
        )}
      </FormFooter>
    </>
  );
}

const styles = StyleSheet.create({ notice: { width: '100%' }, action: { flexGrow: 1 } });
