import multipart from '@fastify/multipart';
import { account } from '@horse-marketplace/domain/schemas/accounts';
import { idParams } from '@horse-marketplace/domain/schemas/common';
import { mediaItem, uploadFields } from '@horse-marketplace/domain/schemas/media';
import * as z from 'zod';
import { callerOf } from '../accounts/access';
import { readAccount } from '../accounts/views';
import { MINUTE } from '../platform/clock';
import type { Feature } from '../platform/context';
import { removeAvatar, setAvatar } from './avatars';
import { deleteDueFiles } from './dueFiles';
import { removeMedia } from './gallery';
import { receiveUpload } from './receiving';
import { withScratchFolder } from './scratch';
import { addMedia } from './uploading';
import { convertWaitingVideos } from './videos/conversion';
import { toMediaItem } from './views';

const tags = ['Media'];
const signedIn = { signIn: 'required' } as const;

/** Describes a form for the API page only: its fields arrive with the stream, so the handler checks them. */
const uploadOptions = <Response extends object>(summary: string, fields: z.ZodRawShape, response: Response) => ({
  config: { ...signedIn, limit: 'uploads' as const },
  validatorCompiler: () => () => true,
  schema: { tags, summary, consumes: ['multipart/form-data'], body: z.object({ ...fields, file: z.file() }), response },
});

export const mediaRoutes: Feature = async (app, { context }) => {
  await app.register(multipart);

  const closing = new AbortController();
  app.addHook('preClose', async () => closing.abort());
  context.sweeps.register('dueFiles', 5 * MINUTE, () => deleteDueFiles(context));
  context.sweeps.register('videoConversion', MINUTE / 4, () => convertWaitingVideos(context, closing.signal));

  app.post(
    '/media',
    uploadOptions('Add a photo or video to a listing', uploadFields.shape, { 201: mediaItem }),
    async (request, reply) => {
      const row = await withScratchFolder(context, async (folder) => {
        const { fields, file } = await receiveUpload(context, request, folder);
        return addMedia(context, callerOf(request).userId, uploadFields.parse(fields), file);
      });
      return reply.code(201).send(toMediaItem(context.settings, row));
    },
  );

  app.delete(
    '/media/:id',
    {
      config: signedIn,
      schema: { tags, summary: 'Remove a photo or video', params: idParams, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await removeMedia(context, request.params.id, callerOf(request).userId);
      return reply.code(204).send();
    },
  );

  app.put('/me/avatar', uploadOptions('Set your avatar', {}, { 200: account }), async (request) => {
    await withScratchFolder(context, async (folder) => {
      const { file } = await receiveUpload(context, request, folder, 'photo');
      await setAvatar(context, callerOf(request).userId, file);
    });
    return readAccount(context, callerOf(request));
  });

  app.delete(
    '/me/avatar',
    { config: signedIn, schema: { tags, summary: 'Remove your avatar', response: { 200: account } } },
    async (request) => {
      await removeAvatar(context, callerOf(request).userId);
      return readAccount(context, callerOf(request));
    },
  );
};
