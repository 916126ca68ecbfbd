import type { ReactNode } from 'react';
import { Label } from '../common/Label';
import { Panel } from '../common/Panel';

export function AboutSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Panel>
      <Label variant="heading" role="heading">
        {title}
      </Label>
      {children}
    </Panel>
  );
}
