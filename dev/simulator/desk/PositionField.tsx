import { search } from '@shunlu/engine/search/search';
import { useState } from 'react';
import type { Simulator } from '../simulator';
import { Row } from './fields';

export function PositionField({ simulator }: { simulator: Simulator }) {
  const [query, setQuery] = useState('');
  const [missed, setMissed] = useState(false);

  function move() {
    const found = search(simulator.atlas(), { query, near: simulator.car() });
    const [to] = query ? ('error' in found ? [] : found.results) : [simulator.start()];
    setMissed(!to);
    if (to) simulator.setPosition(to);
  }

  return (
    <Row label="Position">
      <form className="sim-choice" action={move}>
        <input
          aria-label="Place or coordinates"
          aria-invalid={missed}
          placeholder="Place or lat, lon"
          value={query}
          onChange={({ target }) => {
            setQuery(target.value);
            setMissed(false);
          }}
        />
        <button>{missed ? 'Not found' : query ? 'Move' : 'Reset'}</button>
      </form>
    </Row>
  );
}
