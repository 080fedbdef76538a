import { StyleSheet, View } from 'react-native';
import { FREE_SESSIONS_PER_DAY } from '../../constants/membership';
import { PERFORM } from '../../constants/strings/perform';
import { PLAYER } from '../../constants/strings/player';
import { SPACE } from '../../constants/theme';
import { useMembership } from '../../context/MembershipProvider';
import { useHasRealPiano } from '../../hooks/input/useInputStatus';
import { useDisplay } from '../../hooks/player/useDisplay';
import { InputChooser } from '../input/InputChooser';
import { HalfTurnsRow } from '../pictures/HalfTurnsRow';
import { NoteSizeRow } from '../player/options/NoteSizeRow';
import { SwitchRow } from '../player/options/OptionRows';
import { TurnsAsPlayedRow } from '../player/options/TurnsAsPlayedRow';

/** How a programme is shown and turned. */
export function TurningOptions() {
  const [{ followsProgramme }, change] = useDisplay();
  const { isVip } = useMembership();
  const needsPiano = !useHasRealPiano() && followsProgramme;
  const hint = isVip ? PERFORM.followHint : `${PERFORM.followHint} ${PERFORM.followLimit(FREE_SESSIONS_PER_DAY)}`;
  return (
    <View style={styles.rows}>
      <SwitchRow
        label={PLAYER.follow}
        hint={needsPiano ? PERFORM.followNeedsPiano : hint}
        on={followsProgramme}
        onChange={(on) => change({ followsProgramme: on })}
        testID="perform-follow"
      />
      {followsProgramme && <InputChooser />}
      <TurnsAsPlayedRow />
      <HalfTurnsRow />
      <NoteSizeRow />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.xs } });
