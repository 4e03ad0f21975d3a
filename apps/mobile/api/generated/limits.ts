// Generated from apps/api/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  "SignUpRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 200
    }
  },
  "Session": {
    "accessToken": {
      "minLength": 1,
      "maxLength": 200
    },
    "refreshToken": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "LoginRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "RecoverRequest": {
    "email": {
      "maxLength": 254
    },
    "recoveryCode": {
      "minLength": 1,
      "maxLength": 64
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 200
    }
  },
  "ProviderSignInRequest": {
    "providerId": {
      "minLength": 1,
      "maxLength": 64
    },
    "idToken": {
      "minLength": 1,
      "maxLength": 16384
    },
    "nonce": {
      "minLength": 16,
      "maxLength": 200
    }
  },
  "RefreshRequest": {
    "refreshToken": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "RefreshResponse": {
    "accessToken": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "ChangePasswordRequest": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 200
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 200
    }
  },
  "CreateRecoveryCodeRequest": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "PushRequest": {
    "changes": {
      "maxItems": 500
    }
  },
  "Farm": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "province": {
      "maxLength": 100
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "Season": {
    "label": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "Field": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "hectares": {
      "min": 0.0001,
      "max": 100000,
      "maxDecimals": 4
    }
  },
  "FarmInputPrice": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "unit": {
      "minLength": 1,
      "maxLength": 20
    },
    "packSize": {
      "min": 0.0001,
      "max": 10000000,
      "maxDecimals": 4
    },
    "price": {
      "min": 0,
      "max": 1000000,
      "maxDecimals": 4
    }
  },
  "OverheadCost": {
    "label": {
      "minLength": 1,
      "maxLength": 100
    },
    "amount": {
      "min": 0,
      "max": 1000000000,
      "maxDecimals": 2
    }
  },
  "CropPlan": {
    "fieldName": {
      "minLength": 1,
      "maxLength": 100
    },
    "cropLabel": {
      "maxLength": 100
    },
    "hectares": {
      "min": 0.0001,
      "max": 100000,
      "maxDecimals": 4
    },
    "yieldExpected": {
      "min": 0,
      "max": 30,
      "maxDecimals": 3
    },
    "yieldPessimistic": {
      "min": 0,
      "max": 30,
      "maxDecimals": 3
    },
    "yieldOptimistic": {
      "min": 0,
      "max": 30,
      "maxDecimals": 3
    },
    "siloId": {
      "minLength": 1,
      "maxLength": 64
    },
    "siloText": {
      "maxLength": 100
    },
    "planPrice": {
      "min": 0,
      "max": 50000,
      "maxDecimals": 2
    }
  },
  "Budget": {
    "combinedPerHa": {
      "min": 0,
      "max": 1000000,
      "maxDecimals": 2
    }
  },
  "CostLine": {
    "label": {
      "maxLength": 100
    },
    "perHa": {
      "min": 0,
      "max": 1000000,
      "maxDecimals": 2
    },
    "qtyPerHa": {
      "min": 0,
      "max": 10000000,
      "maxDecimals": 4
    },
    "unit": {
      "maxLength": 20
    },
    "unitPrice": {
      "min": 0,
      "max": 1000000,
      "maxDecimals": 4
    },
    "packSize": {
      "min": 0.0001,
      "max": 10000000,
      "maxDecimals": 4
    },
    "perTonne": {
      "min": 0,
      "max": 50000,
      "maxDecimals": 2
    },
    "revenuePercent": {
      "min": 0,
      "max": 100,
      "maxDecimals": 3
    },
    "annualInterestPercent": {
      "min": 0,
      "max": 100,
      "maxDecimals": 3
    },
    "interestMonthCount": {
      "min": 0,
      "max": 36,
      "maxDecimals": 1
    }
  },
  "Contract": {
    "cropLabel": {
      "maxLength": 100
    },
    "reference": {
      "minLength": 1,
      "maxLength": 60
    },
    "buyer": {
      "maxLength": 100
    },
    "tonnes": {
      "min": 0.001,
      "max": 3000000,
      "maxDecimals": 3
    },
    "lockedPrice": {
      "min": 0,
      "max": 50000,
      "maxDecimals": 2
    },
    "siloId": {
      "minLength": 1,
      "maxLength": 64
    },
    "siloText": {
      "maxLength": 100
    }
  },
  "CustomSiloBasis": {
    "siloId": {
      "minLength": 1,
      "maxLength": 64
    },
    "siloText": {
      "maxLength": 100
    },
    "cropLabel": {
      "maxLength": 100
    },
    "basis": {
      "min": -50000,
      "max": 50000,
      "maxDecimals": 2
    },
    "handling": {
      "min": 0,
      "max": 50000,
      "maxDecimals": 2
    },
    "transport": {
      "min": 0,
      "max": 50000,
      "maxDecimals": 2
    }
  },
  "Rainfall": {
    "mm": {
      "min": 0,
      "max": 500,
      "maxDecimals": 1
    },
    "note": {
      "maxLength": 500
    }
  },
  "Quote": {
    "price": {
      "min": 0,
      "max": 50000,
      "maxDecimals": 2
    }
  },
  "Silo": {
    "id": {
      "minLength": 1,
      "maxLength": 64
    },
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "region": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "SiloBasis": {
    "siloId": {
      "minLength": 1,
      "maxLength": 64
    },
    "basis": {
      "min": -50000,
      "max": 50000,
      "maxDecimals": 2
    }
  }
} as const;

export const enumValues = {
  "ErrorCode": [
    "validation_failed",
    "unknown_provider",
    "unauthorized",
    "session_expired",
    "invalid_credentials",
    "invalid_recovery_code",
    "invalid_provider_token",
    "wrong_password",
    "owner_mismatch",
    "not_found",
    "email_taken",
    "password_not_set",
    "payload_too_large",
    "too_many_attempts",
    "rate_limited",
    "internal_error",
    "provider_unavailable",
    "service_unavailable"
  ],
  "FieldErrorCode": [
    "clock_ahead",
    "too_small",
    "too_big",
    "invalid"
  ],
  "CostCategory": [
    "seed",
    "fertiliser",
    "lime",
    "pestControl",
    "fuel",
    "other"
  ],
  "Crop": [
    "maize-white",
    "maize-yellow",
    "soybeans",
    "sunflower",
    "wheat",
    "sorghum",
    "other"
  ],
  "RecordType": [
    "settings",
    "farm",
    "season",
    "field",
    "farmInputPrice",
    "overheadCost",
    "cropPlan",
    "budget",
    "costLine",
    "contract",
    "customSiloBasis",
    "rainfall"
  ],
  "Commodity": [
    "maize-white",
    "maize-yellow",
    "soybeans",
    "sunflower",
    "wheat",
    "sorghum"
  ]
} as const;
