import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { COLUMN, RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useUserScore } from '../../hooks/userScores/useUserScores';
import type { ScoreSummary } from '../../lib/score/schema';
import { BackButton } from '../common/BackButton';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { DownloadButton } from '../downloads/DownloadButton';
import { DownloadFailure } from '../downloads/DownloadFailure';
import { DownloadUndo } from '../downloads/DownloadUndo';
import { AddToCollectionButton } from '../library/AddToCollectionButton';
import { FavouriteButton } from '../library/FavouriteButton';
import { PrintButtons } from '../print/PrintButtons';
import { Heading } from './Heading';

interface Props extends PropsWithChildren {
  score: ScoreSummary;
  /** The main button, which opens the Player. */
  action: { icon: IconName; label: string; onPress(): void };
}

/** On a phone on its side, Back stands beside the cover, and the figures beside the music, to bring that into view. */
export function useIsShortAndSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsShortScreen() && width > height;
}

/** The frame around a score's first line. */
export const useTicketStyle = () => useStyles().ticket;

/** What the detail screens of all scores share. */
export function DetailLayout({ score, action, children }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const short = useIsShortAndSideways();
  // The list knows of an edit before a download does.
  const own = useUserScore(score.id);
  const isWorking = own?.status === 'working';
  const play = <Button mode="contained" {...action} style={styles.play} testID="open-player" />;

  return (
    <View style={[styles.screen, short && styles.short]}>
      <View style={[styles.bar, short && styles.barBeside]}>
        <BackButton />
      </View>
      <View style={styles.screen}>
        <ScrollView contentContainerStyle={[styles.column, styles.content, short && styles.contentBeside]}>
          <Heading score={own ?? score}>{sideways && play}</Heading>
          <View style={styles.actions}>
            <FavouriteButton score={score} />
            <AddToCollectionButton score={score} />
            {!isWorking && <DownloadButton score={score} />}
            {!isWorking && (score.own !== 'pictures' || !!score.printPageCount) && <PrintButtons score={score} />}
          </View>
          <DownloadFailure id={score.id} />
          {children}
        </ScrollView>
        <DownloadUndo />
      </View>
      {!sideways && (
        <View style={styles.footer}>
          <View style={styles.column}>{play}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1 },
  short: { flexDirection: 'row' },
  bar: { flexDirection: 'row', padding: SPACE.xs },
  barBeside: { alignSelf: 'flex-start' },
  contentBeside: { paddingTop: SPACE.m, paddingLeft: SPACE.xs },
  column: { ...COLUMN, paddingHorizontal: SPACE.l },
  content: { gap: SPACE.l, paddingBottom: SPACE.l },
  actions: { flexDirection: 'row' },
  ticket: {
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.paper,
  },
  play: { minWidth: 160 },
  footer: { paddingVertical: SPACE.m, borderTopWidth: 1, borderTopColor: colours.rule },
}));
