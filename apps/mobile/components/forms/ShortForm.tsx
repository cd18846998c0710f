import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/FormScroll';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import type { Submission } from '@/hooks/useSubmit';

interface Props {
  label: string;
  submission: Submission;
  children: ReactNode;
}

/** A field or two on one panel, with their button beneath them. */
export function ShortForm({ label, submission: { submit, busy, disabled, problem }, children }: Props) {
  return (
    <FormScroll>
      <Panel>
        {children}
        {!!problem && <Notice tone="error" message={problem} />}
        <Button {...{ label, busy, disabled }} onPress={submit} />
      </Panel>
    </FormScroll>
  );
}
