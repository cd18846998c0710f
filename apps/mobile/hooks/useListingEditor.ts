import { zodResolver } from '@hookform/resolvers/zod';
import { missingForPublish } from '@horse-marketplace/domain/listingRules';
import type { OwnListing } from '@horse-marketplace/domain/schemas/listings';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useStore } from 'zustand';
import type { Services } from '@/services/createServices';
import { createListingWrites } from '@/services/listings/listingQueries';
import { createPush } from '@/services/push/createPush';
import { showToast } from '@/services/toasts';
import { createMediaTray } from '@/services/uploads/createMediaTray';
import { showFaults, showServerError } from '@/services/api/showServerError';
import { listingFormSchema, type ReadListing, type TypedListing } from '@/utils/listingForm';
import { typedListingOf, withoutHidden } from '@/utils/typedListing';
import { useGo, useGoBack } from './useGo';
import { useKeptTyping } from './useKeptTyping';
import { useKeptWork } from './useKeptWork';
import { useLeaveGuard } from './useLeaveGuard';
import { useServices } from './useServices';

export type ListingEditor = ReturnType<typeof useListingEditor>;

/** The first pick or save creates the draft. The id is ours, so asking again after a lost reply is harmless. */
function openDraft(services: Services, id: string, listing: OwnListing | undefined, onCreated?: () => void) {
  let exists = !!listing;
  async function ensure() {
    if (exists) return;
    await services.api.post('/listings', { id });
    exists = true;
    services.get(createListingWrites).refresh(id);
    onCreated?.();
  }
  return { ensure, tray: createMediaTray(services, id, listing?.media ?? [], ensure) };
}

/** By account. A yard's next horse is most likely where its last one is. */
const createLastCounties = () => new Map<string | null, ReadListing['county']>();

const usualCounty = ({ get, session }: Services) =>
  get(createLastCounties).get(session.accountId()) ?? session.store.getState().account?.county;

/** `listing` is what was stored when the editor opened, or nothing for a new horse. */
export function useListingEditor(id: string, listing: OwnListing | undefined, onCreated?: () => void) {
  const services = useServices();
  const navigation = useNavigation();
  const go = useGo();
  const goBack = useGoBack();
  const [{ ensure, tray }] = useState(() => openDraft(services, id, listing, onCreated));
  const [pressed, setPressed] = useState<'save' | 'publish'>();
  const [published, setPublished] = useState(!!listing && listing.status !== 'draft');

  const resolver: Resolver<TypedListing, unknown, ReadListing> = (typed, ...rest) =>
    zodResolver(listingFormSchema(new Date(services.clock.now()), listing?.birthYear))(withoutHidden(typed), ...rest);
  const form = useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: typedListingOf(listing ?? { county: usualCounty(services) }),
  });
  useKeptTyping(form);
  useKeptWork('media', tray.unsaved, tray.resume);
  useEffect(() => tray.open(), [tray]);

  const unsent = useStore(tray.store, ({ items }) =>
    (['failed', 'sending'] as const).find((state) => items.some((item) => item.state === state)),
  );
  const reordered = useStore(tray.store, (state) => state.reordered);
  const leave = useLeaveGuard(form.formState.isDirty || reordered || !!unsent);

  async function store(fields: ReadListing, publish: boolean) {
    const writes = services.get(createListingWrites);
    const photoCount = tray.store.getState().items.filter(({ kind }) => kind === 'photo').length;
    const missing = publish || published ? missingForPublish({ ...fields, photoCount }) : {};
    const ready = Object.keys(missing).length === 0;
    const typed = form.getValues();
    const onScreen = () => JSON.stringify([form.getValues(), tray.order()]);
    const whenPressed = onScreen();
    // A draft is saved whatever it lacks. A published listing is never left incomplete.
    if (ready || !published) {
      await ensure();
      await writes.change(id, {
        ...fields,
        mediaOrder: await tray.storedOrder(),
        ...(publish && ready && { status: 'active' }),
      });
      form.reset(typed, { keepValues: true, keepSubmitCount: true, keepIsSubmitted: true });
      if (onScreen() === whenPressed) tray.orderSaved();
      if (!listing) services.get(createLastCounties).set(services.session.accountId(), fields.county);
    }
    if (!ready) return showFaults(form, missing);

    showToast(publish ? 'Published' : published ? 'Changes saved' : 'Draft saved');
    if (publish) void services.get(createPush).offer();
    // The editor stays open for an upload, and for whatever was changed while a slow save was on its way.
    if (onScreen() !== whenPressed || tray.unsaved().files.length > 0) return setPublished(published || publish);
    if (publish) leave(() => navigation.dispatch(StackActions.replace('Horse', { id })));
    else leave(published ? goBack : () => go({ screen: 'MyListings' }));
  }

  function submit(action: 'save' | 'publish') {
    setPressed(action);
    return form.handleSubmit((fields) =>
      store(fields, action === 'publish').catch((error) => showServerError(form, error)),
    )();
  }

  return {
    form,
    tray,
    published,
    unsent,
    attempted: !!pressed,
    busy: form.formState.isSubmitting ? pressed : undefined,
    submit,
  };
}
