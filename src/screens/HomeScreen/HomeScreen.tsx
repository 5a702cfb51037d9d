import type {ReactElement} from 'react';

import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {Page} from '@/components/Page';
import {useStartDrive} from '@/hooks/useStartDrive';
import type {ScreenProps} from '@/navigation/ScreenParams';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const start = useStartDrive();
  return (
    <Page title="Home">
      <Button title="Free drive" onPress={() => start({kind: 'free'})} />
      <Button title="Demo drive" onPress={() => start({kind: 'demo'})} />
      <ListRow
        title="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Page>
  );
}
