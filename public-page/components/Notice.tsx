import { Icon, type IconName } from './Icon';

interface NoticeProps {
  tone: 'warning' | 'danger';
  icon?: IconName;
  children: string;
}

export function Notice({ tone, icon = 'alert', children }: NoticeProps) {
  return (
    <p className="notice" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon name={icon} />
      {children}
    </p>
  );
}
