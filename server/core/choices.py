from django.db import models


class Country(models.TextChoices):
    AUSTRIA = "AT"
    SWITZERLAND = "CH"
    GERMANY = "DE"
    UNITED_KINGDOM = "GB"
    IRELAND = "IE"


class DeviceType(models.TextChoices):
    SUPPORTED_A = "supported_a", "52 mg"
    SUPPORTED_B = "supported_b", "19.5 mg"
    SUPPORTED_C = "supported_c", "13.5 mg"
    OTHER = "other", "Other"
