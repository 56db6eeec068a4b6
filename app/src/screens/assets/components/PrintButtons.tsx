import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, IconButton} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {Printer, QrCode} from '@/components/ui/icons';
import type {AssetFilter} from '@/screens/assets/useFilteredAssets';

/** Labels and posters start from what the list shows. */
export function PrintButtons({filter}: {filter: AssetFilter}): ReactElement {
  const navigation = useNavigation();
  const wide = useWide();
  const buttons = [
    {label: 'Print labels', icon: Printer, onPress: () => navigation.navigate('TagLabel', filter)},
    {
      label: 'Posters',
      icon: QrCode,
      onPress: () => navigation.navigate('Posters', {location: filter.location}),
    },
  ];
  return (
    <>
      {buttons.map(each =>
        wide ? (
          <Button key={each.label} look="white" {...each} />
        ) : (
          <IconButton key={each.label} {...each} />
        ),
      )}
    </>
  );
}
