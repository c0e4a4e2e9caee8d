import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverPage } from './pages/CoverPage';
import { PageScaleContext } from './pages/Page';

const COVER_SCALE = 0.34;

/** Shows the effect of a choice while it is made. */
export function SmallCover(coverProps: ComponentProps<typeof CoverPage>): ReactElement {
  return (
    <View aria-hidden style={styles.cover}>
      <PageScaleContext value={COVER_SCALE}>
        <CoverPage {...coverProps} />
      </PageScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignSelf: 'center', overflow: 'hidden', borderRadius: 6 },
});
