import { Camera, CameraView } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PhoneCamera, ViewfinderProps } from "../types/camera";
import { permissionOf } from "./system";

function Viewfinder({ onCode }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
    />
  );
}

export const camera: PhoneCamera = {
  permission: async () => permissionOf(await Camera.getCameraPermissionsAsync()),
  ask: async () => permissionOf(await Camera.requestCameraPermissionsAsync()),
  Viewfinder,
};
