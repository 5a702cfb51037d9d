import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {anchorsAtom, favoritesAtom} from '@/atoms/places';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Page} from '@/components/Page';
import {ListHeading} from '@/components/places/ListHeading';
import {PlaceOptionsSheet} from '@/components/places/PlaceOptionsSheet';
import {PlaceRow} from '@/components/places/PlaceRow';
import {PLACE_ICONS} from '@/components/places/placeIcons';
import {ANCHORS, type Place} from '@/models/Place';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {ReorderRow} from './components/ReorderRow';
import {SavedRow} from './components/SavedRow';

export function PlacesScreen({
  navigation,
}: ScreenProps<'Places'>): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const anchors = useAtomValue(anchorsAtom);
  const favorites = useAtomValue(favoritesAtom);
  const [held, setHeld] = useState<Place>();
  const [reordering, setReordering] = useState(false);

  const top = (
    <>
      {ANCHORS.map(kind =>
        anchors[kind] ? (
          <SavedRow key={kind} place={anchors[kind]} onOptions={setHeld} />
        ) : (
          <PlaceRow
            key={kind}
            icon={PLACE_ICONS[kind]}
            title={t(`kind.${kind}`)}
            detail={t('tapToSet')}
            onPress={() => navigation.navigate('Search', {saveAs: kind})}
          />
        ),
      )}
      {favorites.length > 0 && (
        <ListHeading
          title={t('favorites')}
          action={
            favorites.length > 1 && !reordering
              ? {label: t('reorder'), onPress: () => setReordering(true)}
              : undefined
          }
        />
      )}
    </>
  );
  return (
    <Page
      title={t('title')}
      scrolls={false}
      footer={
        reordering ? (
          <Button
            title={t('common:done')}
            className="flex-1"
            onPress={() => setReordering(false)}
          />
        ) : (
          <Button
            title={t('add')}
            icon={Plus}
            className="flex-1"
            onPress={() => navigation.navigate('Search', {saveAs: 'favorite'})}
          />
        )
      }>
      <FlashList
        data={favorites}
        keyExtractor={({id}) => id}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={top}
        ListEmptyComponent={
          <EmptyState
            icon={Star}
            title={t('favorites')}
            message={t('noFavorites')}
          />
        }
        renderItem={({item, index}) =>
          reordering ? (
            <ReorderRow place={item} index={index} total={favorites.length} />
          ) : (
            <SavedRow place={item} onOptions={setHeld} />
          )
        }
      />
      {held && (
        <PlaceOptionsSheet place={held} onGone={() => setHeld(undefined)} />
      )}
    </Page>
  );
}
