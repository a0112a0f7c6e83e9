import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Goes back from a screen whose subject is gone, as soon as it is the one in front. */
export function useLeaveWhen(gone: boolean): void {
  const navigation = useNavigation();
  const leaving = useIsFocused() && gone;
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);
}
