import type { ReactNode } from 'react';

/** The dark band at the top of every state, with pitch markings behind `children`. */
export function Header({ children }: { children?: ReactNode }) {
  return (
    <header className="header">
      <svg className="header-art header-art-start" viewBox="0 0 80 200" aria-hidden>
        <path d="M0 45H52V195H0M52 95a32 32 0 0 1 0 50" />
      </svg>
      <svg className="header-art header-art-end" viewBox="0 0 160 200" aria-hidden>
        <path d="M80 -20V220" />
        <circle cx="80" cy="105" r="56" />
        <circle cx="80" cy="105" r="2" />
      </svg>
      <div className="header-content">{children}</div>
    </header>
  );
}
