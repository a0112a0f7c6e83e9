import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Goes back from a screen whose subject is gone, as soon as it is the one in front. */
export function useLeaveWhen(gone: boolean): void {
  const navigation = useNavigation();
  const leaving = useIsFocused() && gone;
  useEffect(() => {
    // What removed the subject may have moved on to another screen already.
    if (leaving && navigation.isFocused()) navigation.goBack();
  }, [leaving, navigation]);
}
