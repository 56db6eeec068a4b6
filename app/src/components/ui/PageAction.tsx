import type {ReactElement} from 'react';
import type {IconShape} from './AppIcon';
import {Button, IconButton} from './Buttons';
import {useWide} from './Flex';

/** For a page's `actions`: with its words on a wide screen, and only its icon on a narrow one. */
export function PageAction(action: {
  label: string;
  icon: IconShape;
  onPress(): void;
}): ReactElement {
  return useWide() ? <Button look="white" {...action} /> : <IconButton {...action} />;
}
