import { lazy, Suspense } from 'react';

const Coastline = lazy(() => import('./Coastline'));

export const PositionMap = ({ lat, lon }) => (
  <Suspense>
    <Coastline marks={[{ lat, lon }]} />
  </Suspense>
);
