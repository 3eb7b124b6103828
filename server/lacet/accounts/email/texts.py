"""The wording of the sign-in email."""

from dataclasses import dataclass

from lacet.enums import Language


@dataclass(frozen=True)
class SignInEmailTexts:
    subject: str
    title: str
    instruction: str
    validity: str
    unexpected_notice: str
    tagline: str


TEXTS_BY_LANGUAGE = {
    Language.FR: SignInEmailTexts(
        subject="{code} est votre code de connexion Lacet",
        title="Votre code de connexion",
        instruction="Saisissez ce code dans l’application Lacet\u00a0:",
        validity="Il est valable {minutes}\u00a0minutes et ne sert qu’une fois.",
        unexpected_notice=(
            "Vous n’avez rien demandé\u00a0? Ignorez ce message et ne communiquez ce code"
            " à personne."
        ),
        tagline="À bientôt sur les sentiers.",
    ),
    Language.EN: SignInEmailTexts(
        subject="{code} is your Lacet sign-in code",
        title="Your sign-in code",
        instruction="Enter this code in the Lacet app:",
        validity="It is valid for {minutes}\u00a0minutes and works only once.",
        unexpected_notice="Didn’t ask for it? Ignore this message and don’t share the code.",
        tagline="See you on the trails.",
    ),
}
