import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BrandMark } from "@/components/ui/BrandMark";
import { Screen } from "@/components/ui/Screen";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { ColourScope } from "@/theme/ColourScope";
import { useAppTheme } from "@/theme/theme";
import { GAP, SCREEN_MARGIN, SHEET_RADIUS } from "@/theme/tokens";

import { CodeForm } from "./CodeForm";
import { PasswordForm } from "./PasswordForm";

export function WelcomeScreen() {
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <ColourScope isFullColour>
      <Screen contentStyle={styles.content} footerColour={colors.surface}>
        <View style={[styles.hero, isShortScreen && styles.compactHero]}>
          <BrandMark spacing={isShortScreen ? 36 : 58} />
          <AppText role="heading" variant="display" style={!isShortScreen && styles.name}>
            Hanaseba
          </AppText>
          <AppText variant={isShortScreen ? "caption" : "body"} isCentred>
            Japanese the way people really speak it.
          </AppText>
        </View>
        <ColourScope>
          <View style={[styles.form, { backgroundColor: colors.surface }]}>
            {isCodeSent ? (
              <CodeForm email={email} onCancel={() => setIsCodeSent(false)} />
            ) : (
              <PasswordForm
                email={email}
                onEmailChange={setEmail}
                onCodeSent={() => setIsCodeSent(true)}
              />
            )}
          </View>
        </ColourScope>
      </Screen>
    </ColourScope>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6, padding: 24 },
  compactHero: { gap: 0, paddingVertical: 16 },
  name: { marginTop: 18, fontSize: 40, lineHeight: 48 },
  form: {
    gap: GAP,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
});
