import { Header } from './Header';

export function LoadingView() {
  return (
    <>
      <Header>
        <h1 className="visually-hidden">Evensides</h1>
        <div className="skeleton skeleton-date" />
        <div className="skeleton skeleton-score" />
      </Header>
      <main className="content" aria-busy>
        <div className="content-lead skeleton skeleton-pitch" />
        <div className="content-reply card stack">
          <p className="visually-hidden" role="status">
            Loading the match
          </p>
          <div className="skeleton skeleton-heading" />
          <div className="skeleton skeleton-control" />
          <div className="skeleton skeleton-control" />
          <div className="skeleton skeleton-control" />
        </div>
      </main>
    </>
  );
}
