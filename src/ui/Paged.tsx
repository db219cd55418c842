import { type ReactNode, useState } from 'react';
import { useFormat, useTexts } from '@/i18n/context';
import { commonTexts } from '@/i18n/texts/common';
import { Button } from './Button';

const PAGE = 25;

/** Shows the start of a long list inside a scrolling screen, and more on request. */
export function Paged<Item>(props: {
  items: readonly Item[];
  children: (shown: Item[]) => ReactNode;
}): ReactNode {
  const { showMore } = useTexts(commonTexts);
  const format = useFormat();
  const [count, setCount] = useState(PAGE);
  const left = props.items.length - count;
  return (
    <>
      {props.children(props.items.slice(0, count))}
      {left > 0 && (
        <Button
          kind="plain"
          label={showMore(format.number(left))}
          onPress={() => setCount(count + 2 * PAGE)}
        />
      )}
    </>
  );
}
