import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useEffect } from "react";
import { LinePicker, WaypointPicker } from "../../components/gpx/ContentPickers";
import { Button, Card, Failure, Loading, Page } from "../../components/ui";
import { Progress } from "../../components/ui/Progress";
import { useServices } from "../../contexts/ServicesContext";
import { useLoaded } from "../../hooks/useLoaded";
import { useShowSavedRoutes } from "../../hooks/useShowSavedRoutes";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { GpxContents } from "../../services/gpx/importer";

function Reading(): ReactNode {
  const share = useWatch(useServices().importer, (state) => state.share);
  const { t } = useWords();
  return (
    <Card>
      <Progress label={t("gpx.reading")} share={share} />
      <Button kind="quiet" label={t("common.cancel")} onPress={useNavigation().goBack} />
    </Card>
  );
}

/** A file with one line leaves nothing to choose. */
function SavingOnlyLine({ contents }: { contents: GpxContents }): ReactNode {
  const { importer } = useServices();
  const { t } = useWords();
  const showSaved = useShowSavedRoutes();
  const { value, problem, retry } = useLoaded(
    useCallback(() => importer.saveEach(contents, [0]), [importer, contents]),
  );
  useEffect(() => value && showSaved(value), [value, showSaved]);
  return problem ? <Failure problem={problem} retry={retry} /> : <Loading label={t("gpx.saving")} />;
}

export function GpxImportScreen(): ReactNode {
  const { importer } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const file = useWatch(importer, (state) => state.file);
  const refusal = useWatch(importer, (state) => state.refusal);
  const contents = useWatch(importer, (state) => state.contents);
  useEffect(() => navigation.addListener("beforeRemove", () => importer.close()), [navigation, importer]);
  const lineCount = contents?.lines.length ?? 1;
  return (
    <Page title={t("gpx.import")} subtitle={file?.name} list={lineCount !== 1}>
      {contents && lineCount === 0 && <WaypointPicker contents={contents} />}
      {contents && lineCount === 1 && <SavingOnlyLine contents={contents} />}
      {contents && lineCount > 1 && <LinePicker contents={contents} />}
      {file && !contents && !refusal && <Reading />}
      {file && refusal && (
        <Card>
          <Failure problem={refusal.problem} />
          {refusal.convertible && (
            <Button icon="sync" label={t("gpx.convert")} onPress={() => importer.open(file, true)} />
          )}
          <Button kind="quiet" icon="folder-open" label={t("gpx.pickAnother")} onPress={() => importer.pick()} />
        </Card>
      )}
    </Page>
  );
}
