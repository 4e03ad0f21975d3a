// Generated from apps/api/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/recover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["recoverAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/provider": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signInWithProvider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/recovery-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createRecoveryCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["pushChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["pullChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/market/quotes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listQuotes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/silos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSilos"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/silos/basis": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSiloBasis"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ApiError: {
            code: components["schemas"]["ErrorCode"];
            /** @description For developers. The app shows its own translation of code. */
            message: string;
            errors?: components["schemas"]["FieldError"][];
        };
        /** @enum {string} */
        ErrorCode: "validation_failed" | "unknown_provider" | "unauthorized" | "session_expired" | "invalid_credentials" | "invalid_recovery_code" | "invalid_provider_token" | "wrong_password" | "owner_mismatch" | "not_found" | "email_taken" | "password_not_set" | "payload_too_large" | "too_many_attempts" | "rate_limited" | "internal_error" | "provider_unavailable" | "service_unavailable";
        FieldError: {
            field: string;
            code: components["schemas"]["FieldErrorCode"];
            message: string;
        };
        /** @enum {string} */
        FieldErrorCode: "clock_ahead" | "too_small" | "too_big" | "invalid";
        SignUpRequest: {
            /** Format: email */
            email: string;
            password: string;
        };
        Session: {
            /** Format: uuid */
            userId: string;
            accessToken: string;
            refreshToken: string;
        };
        LoginRequest: {
            /** Format: email */
            email: string;
            password: string;
        };
        RecoverRequest: {
            /** Format: email */
            email: string;
            /** @description Case, spaces and hyphens are ignored. */
            recoveryCode: string;
            newPassword: string;
        };
        AuthProvider: {
            id: string;
            name: string;
            /** Format: uri */
            issuer: string;
            clientId: string;
        };
        ProviderSignInRequest: {
            providerId: string;
            idToken: string;
            /** @description A random, single-use value. The authorization request carries its SHA-256 digest in lower-case hex. */
            nonce: string;
        };
        RefreshRequest: {
            refreshToken: string;
        };
        RefreshResponse: {
            accessToken: string;
        };
        Account: {
            /** @description Null when the sign-in provider supplied none. */
            email: string | null;
            hasPassword: boolean;
            hasRecoveryCode: boolean;
        };
        ChangePasswordRequest: {
            currentPassword: string;
            newPassword: string;
        };
        CreateRecoveryCodeRequest: {
            currentPassword: string;
        };
        RecoveryCodeResponse: {
            /** @description Single-use, returned only once, and replaces any earlier code. */
            recoveryCode: string;
        };
        PushRequest: {
            changes: components["schemas"]["Change"][];
        };
        Change: {
            /** @enum {string} */
            recordType: "settings";
            record: components["schemas"]["Settings"];
        } | {
            /** @enum {string} */
            recordType: "farm";
            record: components["schemas"]["Farm"];
        } | {
            /** @enum {string} */
            recordType: "season";
            record: components["schemas"]["Season"];
        } | {
            /** @enum {string} */
            recordType: "field";
            record: components["schemas"]["Field"];
        } | {
            /** @enum {string} */
            recordType: "farmInputPrice";
            record: components["schemas"]["FarmInputPrice"];
        } | {
            /** @enum {string} */
            recordType: "overheadCost";
            record: components["schemas"]["OverheadCost"];
        } | {
            /** @enum {string} */
            recordType: "cropPlan";
            record: components["schemas"]["CropPlan"];
        } | {
            /** @enum {string} */
            recordType: "budget";
            record: components["schemas"]["Budget"];
        } | {
            /** @enum {string} */
            recordType: "costLine";
            record: components["schemas"]["CostLine"];
        } | {
            /** @enum {string} */
            recordType: "contract";
            record: components["schemas"]["Contract"];
        } | {
            /** @enum {string} */
            recordType: "customSiloBasis";
            record: components["schemas"]["CustomSiloBasis"];
        } | {
            /** @enum {string} */
            recordType: "rainfall";
            record: components["schemas"]["Rainfall"];
        };
        Settings: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** @enum {string} */
            language: "en" | "af";
            /** Format: uuid */
            activeSeasonId?: string | null;
        };
        Farm: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            name: string;
            province?: string | null;
            notes?: string | null;
        };
        Season: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            label: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
        };
        Field: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            farmId: string;
            name: string;
            hectares: number;
        };
        FarmInputPrice: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            seasonId: string;
            name: string;
            category: components["schemas"]["CostCategory"];
            unit: string;
            packSize: number;
            price: number;
        };
        /** @enum {string} */
        CostCategory: "seed" | "fertiliser" | "lime" | "pestControl" | "fuel" | "other";
        OverheadCost: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            seasonId: string;
            label: string;
            amount: number;
        };
        CropPlan: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            farmId: string;
            /** Format: uuid */
            seasonId: string;
            /** Format: uuid */
            fieldId?: string | null;
            fieldName: string;
            crop: components["schemas"]["Crop"];
            cropLabel?: string | null;
            hectares: number;
            yieldExpected: number;
            yieldPessimistic: number;
            yieldOptimistic: number;
            siloId?: string | null;
            siloText?: string | null;
            planPrice?: number | null;
            /** @enum {string} */
            planPriceSource: "manual" | "market";
            /** Format: date-time */
            planPriceSetAt?: string | null;
            /** @description Contract month of the quote behind a market price. */
            planPriceContractMonth?: string | null;
        };
        /** @enum {string} */
        Crop: "maize-white" | "maize-yellow" | "soybeans" | "sunflower" | "wheat" | "sorghum" | "other";
        Budget: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            cropPlanId: string;
            /** @enum {string} */
            mode: "combined" | "itemised";
            combinedPerHa?: number | null;
        };
        CostLine: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            budgetId: string;
            category: components["schemas"]["CostCategory"];
            label: string;
            /** @enum {string} */
            entry: "perHa" | "qtyPrice" | "perTonne" | "percentOfRevenue" | "interest";
            perHa?: number | null;
            qtyPerHa?: number | null;
            /** @description Unit of qtyPerHa. */
            unit?: string | null;
            unitPrice?: number | null;
            /** @description Applied units in one priced unit; null means 1. */
            packSize?: number | null;
            /**
             * Format: uuid
             * @description The farmInputPrice that supplies unit, unitPrice and packSize.
             */
            inputPriceId?: string | null;
            perTonne?: number | null;
            revenuePercent?: number | null;
            annualInterestPercent?: number | null;
            interestMonthCount?: number | null;
        };
        Contract: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            seasonId: string;
            crop: components["schemas"]["Crop"];
            cropLabel?: string | null;
            /** Format: uuid */
            cropPlanId?: string | null;
            /** @description Applies to all plans of its crop; ignored when cropPlanId is set. */
            appliesToCrop?: boolean | null;
            reference: string;
            buyer?: string | null;
            tonnes: number;
            lockedPrice: number;
            siloId?: string | null;
            siloText?: string | null;
            deliveryMonth: string;
        };
        CustomSiloBasis: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            siloId?: string | null;
            siloText?: string | null;
            commodity: components["schemas"]["Crop"];
            cropLabel?: string | null;
            /** @description Replaces the published basis; null keeps the published one. */
            basis?: number | null;
            handling?: number | null;
            transport?: number | null;
        };
        Rainfall: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
            /** Format: uuid */
            farmId: string;
            /** Format: date */
            date: string;
            mm: number;
            note?: string | null;
        };
        PushResponse: {
            /** @description In the order of changes. */
            results: components["schemas"]["PushResult"][];
            /**
             * Format: uuid
             * @description Changes when the database has been restored from a backup.
             */
            epoch: string;
            /** Format: date-time */
            serverTime: string;
        };
        PushResult: {
            recordType: components["schemas"]["RecordType"];
            id: string;
            /** @enum {string} */
            status: "applied" | "stale" | "rejected";
            /** @description The stored record, when status is stale. */
            record?: components["schemas"]["Settings"] | components["schemas"]["Farm"] | components["schemas"]["Season"] | components["schemas"]["Field"] | components["schemas"]["FarmInputPrice"] | components["schemas"]["OverheadCost"] | components["schemas"]["CropPlan"] | components["schemas"]["Budget"] | components["schemas"]["CostLine"] | components["schemas"]["Contract"] | components["schemas"]["CustomSiloBasis"] | components["schemas"]["Rainfall"];
            /** @description The causes, when status is rejected. */
            errors?: components["schemas"]["FieldError"][];
        };
        /** @enum {string} */
        RecordType: "settings" | "farm" | "season" | "field" | "farmInputPrice" | "overheadCost" | "cropPlan" | "budget" | "costLine" | "contract" | "customSiloBasis" | "rainfall";
        PullResponse: {
            changes: components["schemas"]["Change"][];
            nextCursor: string;
            hasMore: boolean;
            /**
             * Format: uuid
             * @description Changes when the database has been restored from a backup.
             */
            epoch: string;
            /** Format: date-time */
            serverTime: string;
        };
        Quote: {
            commodity: components["schemas"]["Commodity"];
            contractMonth: string;
            price: number;
            /** Format: date-time */
            sourceTimestamp: string;
            /** @description True for a generated price that no market quoted. */
            isSample?: boolean;
        };
        /** @enum {string} */
        Commodity: "maize-white" | "maize-yellow" | "soybeans" | "sunflower" | "wheat" | "sorghum";
        Silo: {
            id: string;
            name: string;
            region: string;
        };
        SiloBasis: {
            siloId: string;
            commodity: components["schemas"]["Commodity"];
            basis: number;
            /** Format: date */
            effectiveDate: string;
        };
        Health: {
            /** @enum {string} */
            status: "ok";
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    recoverAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecoverRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listProviders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthProvider"][];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    signInWithProvider: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProviderSignInRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RefreshResponse"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordRequest"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createRecoveryCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateRecoveryCodeRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecoveryCodeResponse"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                /** @description The previous nextCursor, unparsed. A first pull omits it. */
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listQuotes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"][];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listSilos: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Silo"][];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listSiloBasis: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SiloBasis"][];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description An error with a stable code. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
}
