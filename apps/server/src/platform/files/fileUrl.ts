import type { Settings } from '../settings';

export const fileUrl = ({ publicUrl }: Pick<Settings, 'publicUrl'>, key: string) => `${publicUrl}/files/${key}`;
