import type { VoiceNote } from "@twotrack/core/contract/convoy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ConvoyBar, ConvoyNews } from "../../components/convoy/ConvoyBar";
import { type RideProps, WithRide } from "../../components/convoy/WithRide";
import { Card, EmptyState, List, Page, RoundButton, Row } from "../../components/ui";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { ageText } from "../../services/base/age";
import { VOICE_KIND } from "../../services/convoy/talk";

const AGES_EVERY_MS = 5000;

function Unsent(): ReactNode {
  const { outbox, talk } = useServices();
  const { t, explain, format } = useWords();
  const ask = useAsk();
  const unsent = useWatch(outbox).items.filter(({ kind }) => kind === VOICE_KIND);
  const askDelete = (id: string): void =>
    ask.deletion({ title: t("convoy.voice.deleteQuestion"), act: () => talk.discard(id) });
  return unsent.map(({ id, refused, addedAt }) => (
    <Card key={id}>
      <Row
        icon={refused ? "alert-circle" : "time"}
        tone={refused ? "danger" : "warning"}
        title={t(refused ? "convoy.voice.refused" : "convoy.sos.unsent")}
        description={refused ? explain(refused) : format.time(addedAt)}
      >
        <RoundButton kind="inset" icon="trash-outline" label={t("common.delete")} onPress={() => askDelete(id)} />
      </Row>
    </Card>
  ));
}

function Messages({ ride: { radio, roster } }: RideProps): ReactNode {
  const wording = useWords();
  const { notes, playing } = useWatch(radio);
  const now = useWatch(roster, (state) => state.now - (state.now % AGES_EVERY_MS));
  const anyUnsent = useWatch(useServices().outbox, ({ items }) => items.some(({ kind }) => kind === VOICE_KIND));
  const { t } = wording;
  const show = (note: VoiceNote): ReactNode => (
    <Card>
      <Row
        icon={note === playing ? "volume-high" : "play"}
        tone={note === playing ? "success" : "primary"}
        title={note.senderId === roster.memberId ? t("convoy.members.you", { name: note.senderName }) : note.senderName}
        description={t("convoy.voice.details", {
          count: Math.ceil(note.durationS),
          age: ageText(wording, now - note.sentAt),
        })}
        onPress={() => radio.replay(note)}
      >
        {false}
      </Row>
    </Card>
  );
  return (
    <Page list title={t("convoy.voice.title")}>
      <List
        items={[...notes].reverse()}
        keyOf={({ id }) => id}
        show={show}
        above={anyUnsent && <Unsent />}
        empty={
          anyUnsent ? undefined : (
            <EmptyState icon="mic" title={t("convoy.voice.empty")} hint={t("convoy.voice.emptyHint")} />
          )
        }
      />
      <View style={styles.foot}>
        <ModestText>
          <ConvoyNews />
          <ConvoyBar />
        </ModestText>
      </View>
    </Page>
  );
}

export function VoiceScreen(): ReactNode {
  return <WithRide Content={Messages} />;
}

const styles = StyleSheet.create({ foot: { gap: 8, padding: 12 } });
