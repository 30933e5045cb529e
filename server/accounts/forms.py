"""Forms of the operator console."""

from datetime import date, timedelta

from django import forms
from django.core.validators import MinValueValidator
from django.utils import timezone

from accounts.access_codes import normalize_code
from accounts.models import AccessCode
from core.choices import Country

MAX_BATCH_SIZE = 10_000
MAX_USES_PER_CODE = 100_000


def get_default_valid_until() -> date:
    return timezone.localdate() + timedelta(days=365)


class AccessCodeForm(forms.ModelForm[AccessCode]):
    # Declared without a length limit, which the model applies after normalisation.
    code = forms.CharField()

    def clean_code(self) -> str:
        return normalize_code(self.cleaned_data["code"])

    def clean_max_uses(self) -> int:
        max_uses: int = self.cleaned_data["max_uses"]
        if max_uses < self.instance.uses:
            raise forms.ValidationError(
                f"The code has already been used {self.instance.uses} times."
            )
        return max_uses


class AccessCodeBatchForm(forms.Form):
    country = forms.ChoiceField(choices=[("", "Choose a country"), *Country.choices])
    code_count = forms.IntegerField(
        label="Number of codes", min_value=1, max_value=MAX_BATCH_SIZE, initial=100
    )
    max_uses = forms.IntegerField(
        label="Uses per code", min_value=1, max_value=MAX_USES_PER_CODE, initial=1
    )
    valid_until = forms.DateField(
        initial=get_default_valid_until,
        validators=[MinValueValidator(timezone.localdate, "Choose today or a later date.")],
        widget=forms.DateInput({"type": "date"}, format="%Y-%m-%d"),
    )
