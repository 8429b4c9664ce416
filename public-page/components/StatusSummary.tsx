import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';

interface StatusSummaryProps {
  icon: IconName;
  title: ReactNode;
  message: string;
}

export function StatusSummary({ icon, title, message }: StatusSummaryProps) {
  return (
    <div className="status-summary">
      <span className="status-icon" data-icon={icon}>
        <Icon name={icon} />
      </span>
      <div>
        <h2 className="heading">{title}</h2>
        <p className="muted">{message}</p>
      </div>
    </div>
  );
}
