import type { Sheets } from "@twotrack/core/contract/catalogue";
import type { PhotoCover } from "@twotrack/core/contract/offlineArea";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import type { Loaded } from "../../hooks/useLoaded";
import type { Outline } from "../../hooks/useOfferedSheets";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { expectedPhotoBytes, PHOTO_BLOCK_ZOOM, photoCoverOf } from "../../services/maps/photoShelf";
import { sizeOf } from "../../services/maps/shelf";
import { Button, Failure, Loading, Row, ToggleRow } from "../ui";

interface AreaOfferProps {
  outline: Outline;
  sheets: Loaded<Sheets>;
  onDownload: (sheets: Sheets, photos?: PhotoCover) => unknown;
}

/** The size of a rectangle or a corridor, the choice of satellite pictures, and the button that downloads it. */
export function AreaOffer({
  outline,
  sheets: { value: sheets, problem, retry },
  onDownload,
}: AreaOfferProps): ReactNode {
  const { satellite, connection } = useServices();
  const { t, format } = useWords();
  const { source } = useWatch(satellite);
  const { online } = useWatch(connection);
  const [withPhotos, setWithPhotos] = useState(false);
  useEffect(() => void satellite.refresh(), [satellite, online]);
  const cover = useMemo(
    () => (sheets && source?.offline ? photoCoverOf([...outline(PHOTO_BLOCK_ZOOM)], source) : undefined),
    [sheets, source, outline],
  );
  const photoBytes = useMemo(() => expectedPhotoBytes(cover), [cover]);
  const photos = withPhotos ? cover : undefined;
  const photoRow = { icon: "earth", tone: "secondary", title: t("areas.photos") } as const;
  return (
    <>
      {sheets && (
        <Row
          icon="cloud-download"
          title={`${t("areas.size")}: ${format.bytes(sizeOf(sheets) + (photos ? photoBytes : 0))}`}
          description={t("areas.covers")}
        />
      )}
      {cover && (
        <ToggleRow
          {...photoRow}
          description={t("areas.photosAdd", { size: photoBytes })}
          value={withPhotos}
          onChange={setWithPhotos}
        />
      )}
      {sheets && source?.offline && !cover && <Row {...photoRow} description={t("areas.photosTooLarge")} />}
      {problem ? <Failure problem={problem} retry={retry} /> : !sheets && <Loading />}
      <Button
        large
        icon="download"
        label={t("areas.download")}
        disabled={!sheets}
        onPress={() => sheets && onDownload(sheets, photos)}
      />
    </>
  );
}
